import {ToggleButton, ToggleButtonGroup} from '@mui/material';
import type {ReactElement} from 'react';

interface SegmentedControlProps {
  label: string;
  choices: {value: string; label: string}[];
  value: string;
  onChange: (value: string) => void;
}

export function SegmentedControl({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps): ReactElement {
  return (
    <ToggleButtonGroup
      exclusive
      aria-label={label}
      value={value}
      onChange={(_, selectedValue: string | null) => {
        if (selectedValue !== null) {
          onChange(selectedValue);
        }
      }}
      sx={{
        display: 'flex',
        width: 'fit-content',
        maxWidth: '100%',
        overflowX: 'auto',
      }}>
      {choices.map(choice => (
        <ToggleButton
          key={choice.value}
          value={choice.value}
          sx={{flexShrink: 0}}>
          {choice.label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
