import {contentMetadataSchema, type ContentMetadata} from './contentMetadata';
import {titleField} from './fields';

export interface Partner extends ContentMetadata {
  name: string;
}

export const partnerSchema = contentMetadataSchema.shape({
  name: titleField.required(),
});
