import {Stack, Typography, type SvgIcon} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {clampLines} from '../../../shared/components/clampLines';
import {useMessages} from '../../../shared/i18n/useMessages';

interface PreviewTitleProps {
  text: string | undefined;
  variant?: 'h2' | 'h3' | 'h4';
  lineCount?: number;
}

export function PreviewTitle({
  text,
  variant = 'h4',
  lineCount = 2,
}: PreviewTitleProps): ReactElement {
  const translate = useMessages();

  return (
    <Typography variant={variant} component="p" sx={clampLines(lineCount)}>
      {text?.trim() || translate('preview.untitled')}
    </Typography>
  );
}

interface PreviewCaptionProps {
  Icon?: typeof SvgIcon;
  iconColor?: string;
  lineCount?: number;
  children: ReactNode;
}

export function PreviewCaption({
  Icon,
  iconColor = 'brand.primaryText',
  lineCount = 1,
  children,
}: PreviewCaptionProps): ReactElement {
  return (
    <Stack direction="row" sx={{alignItems: 'center', gap: 0.5, minWidth: 0}}>
      {Icon && <Icon sx={{fontSize: 16, color: iconColor}} />}
      <Typography
        variant="caption"
        color="textSecondary"
        sx={clampLines(lineCount)}>
        {children}
      </Typography>
    </Stack>
  );
}
