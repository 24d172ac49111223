import ZoomIn from '@mui/icons-material/ZoomIn';
import ZoomOut from '@mui/icons-material/ZoomOut';
import {Alert, Box, Slider, Stack} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import Cropper, {type Area} from 'react-easy-crop';
import {useApi} from '../../../shared/api/servicesContext';
import {ConfirmDialog} from '../../../shared/components/ConfirmDialog';
import {describeError} from '../../../shared/i18n/describeErrors';
import {useMessages} from '../../../shared/i18n/useMessages';
import {compressImage, IMAGE_ASPECT_RATIO} from './compressImage';

const MAX_ZOOM = 3;

interface CropDialogProps {
  image: HTMLImageElement;
  onUploaded: (imageUrl: string) => void;
  onCancel: () => void;
}

export function CropDialog({
  image,
  onUploaded,
  onCancel,
}: CropDialogProps): ReactElement {
  const translate = useMessages();
  const api = useApi();
  const [position, setPosition] = useState({x: 0, y: 0});
  const [zoom, setZoom] = useState(1);
  const [crop, setCrop] = useState<Area | null>(null);
  const {
    mutate: uploadCrop,
    error,
    isPending,
  } = useMutation({
    mutationFn: (area: Area) =>
      api.call('uploadImage', compressImage(image, area)),
    onSuccess: ({imageUrl}) => onUploaded(imageUrl),
  });

  return (
    <ConfirmDialog
      maxWidth="sm"
      title={translate('image.cropTitle')}
      description={translate('image.cropDescription')}
      confirmLabel={translate('image.confirm')}
      isPending={isPending || !crop}
      onConfirm={() => crop && uploadCrop(crop)}
      onCancel={onCancel}>
      <Box
        sx={{
          position: 'relative',
          flexShrink: 0,
          height: 'min(380px, 45dvh)',
          overflow: 'hidden',
          borderRadius: '16px',
          bgcolor: 'brand.surfaceMuted',
        }}>
        <Cropper
          image={image.src}
          aspect={IMAGE_ASPECT_RATIO}
          crop={position}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          keyboardStep={8}
          onCropChange={setPosition}
          onZoomChange={setZoom}
          onCropComplete={(_, areaInPixels) => setCrop(areaInPixels)}
          cropperProps={{
            role: 'group',
            'aria-label': translate('image.cropArea'),
          }}
        />
      </Box>
      <Stack direction="row" sx={{alignItems: 'center', gap: 2}}>
        <ZoomOut color="action" />
        <Slider
          aria-label={translate('image.zoom')}
          min={1}
          max={MAX_ZOOM}
          step={0.05}
          value={zoom}
          onChange={(_, value) => setZoom(value)}
        />
        <ZoomIn color="action" />
      </Stack>
      {error && (
        <Alert severity="error">{describeError(translate, error)}</Alert>
      )}
    </ConfirmDialog>
  );
}
