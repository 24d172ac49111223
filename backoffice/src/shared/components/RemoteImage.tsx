import ImageOutlined from '@mui/icons-material/ImageOutlined';
import {Avatar} from '@mui/material';
import {isWebUrl} from '@zuckerl/contracts';
import type {ReactElement, ReactNode} from 'react';

interface RemoteImageProps {
  url: string | undefined;
  width: number | string;
  height: number;
  radius?: number;
  /** Shown while `url` is missing or fails to load. */
  fallback?: ReactNode;
}

export function RemoteImage({
  url = '',
  width,
  height,
  radius = 0,
  fallback = <ImageOutlined fontSize="large" />,
}: RemoteImageProps): ReactElement {
  return (
    <Avatar
      alt=""
      src={isWebUrl(url.trim()) ? url : undefined}
      sx={{
        width,
        height,
        borderRadius: `${radius}px`,
        bgcolor: 'brand.primaryContainer',
        color: 'brand.primaryText',
      }}>
      {fallback}
    </Avatar>
  );
}
