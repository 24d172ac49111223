import {Alert} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {SectionCard} from '../../../shared/components/SectionCard';
import {useMessages} from '../../../shared/i18n/useMessages';
import {ContentField} from '../fields/ContentField';
import {CropDialog} from './CropDialog';
import {ImageDropZone} from './ImageDropZone';

/** The caller revokes the object URL in the image's `src`. */
async function decodeImage(file: File): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    await image.decode();
    return image;
  } catch (error) {
    URL.revokeObjectURL(image.src);
    throw error;
  }
}

export function ImageSection({
  isOptional = false,
}: {
  isOptional?: boolean;
}): ReactElement {
  const translate = useMessages();
  const {field} = useController({name: 'imageUrl'});
  const {
    mutate: openFile,
    data: image,
    isError,
    reset,
  } = useMutation({mutationFn: decodeImage, gcTime: 0});

  function closeCropDialog({src}: HTMLImageElement): void {
    reset();
    URL.revokeObjectURL(src);
  }

  return (
    <SectionCard title={translate('sections.image')}>
      <ImageDropZone imageUrl={field.value} onSelect={openFile} />
      {isError && (
        <Alert severity="error">{translate('image.unreadable')}</Alert>
      )}
      <ContentField
        name="imageUrl"
        type="url"
        hintKey="fieldHints.imageUrl"
        isOptional={isOptional}
        ruleMessages={{required: translate('fieldErrors.noImage')}}
      />
      {image && (
        <CropDialog
          image={image}
          onUploaded={imageUrl => {
            field.onChange(imageUrl);
            closeCropDialog(image);
          }}
          onCancel={() => closeCropDialog(image)}
        />
      )}
    </SectionCard>
  );
}
