import {useState, type ComponentProps, type DOMAttributes} from 'react';

interface FileDrop {
  isDragActive: boolean;
  dropZoneProps: Pick<
    DOMAttributes<HTMLElement>,
    'onDragOver' | 'onDragLeave' | 'onDrop'
  >;
  inputProps: ComponentProps<'input'>;
}

/** Passes the first file that is dropped on the zone or chosen in the hidden input to `onSelect`. */
export function useFileDrop(onSelect: (file: File) => void): FileDrop {
  const [isDragActive, setIsDragActive] = useState(false);

  function selectFirstFile(files: FileList | null): void {
    if (files?.[0]) {
      onSelect(files[0]);
    }
  }

  return {
    isDragActive,
    dropZoneProps: {
      onDragOver(event) {
        event.preventDefault();
        setIsDragActive(true);
      },
      onDragLeave: () => setIsDragActive(false),
      onDrop(event) {
        event.preventDefault();
        setIsDragActive(false);
        selectFirstFile(event.dataTransfer.files);
      },
    },
    inputProps: {
      hidden: true,
      type: 'file',
      onChange({target}) {
        selectFirstFile(target.files);
        // Otherwise choosing the same file again fires no change event.
        target.value = '';
      },
    },
  };
}
