import {Button, Stack, TextField} from '@mui/material';
import {LIMITS, normalizeRedemptionCode} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useMessages} from '../../shared/i18n/useMessages';

interface CodeFormProps {
  text: string;
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
}

export function CodeForm({
  text,
  onChange,
  onSubmit,
}: CodeFormProps): ReactElement {
  const translate = useMessages();

  return (
    <Stack
      component="form"
      direction="row"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(text);
      }}
      sx={{alignItems: 'flex-end', gap: 1}}>
      <TextField
        label={translate('scanner.codeLabel')}
        placeholder="XXXX-XXXX"
        autoComplete="off"
        value={text}
        onChange={({target}) => onChange(target.value)}
        slotProps={{
          htmlInput: {
            autoCapitalize: 'characters',
            autoCorrect: 'off',
            enterKeyHint: 'go',
            maxLength: LIMITS.idLength,
            spellCheck: false,
          },
          input: {
            sx: {
              height: 54,
              fontSize: '1.125rem',
              fontWeight: 600,
              '& input': {letterSpacing: 1, textTransform: 'uppercase'},
            },
          },
        }}
      />
      <Button
        type="submit"
        variant="contained"
        size="large"
        disabled={normalizeRedemptionCode(text) === ''}
        sx={{flexShrink: 0}}>
        {translate('scanner.check')}
      </Button>
    </Stack>
  );
}
