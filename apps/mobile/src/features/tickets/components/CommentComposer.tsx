import { makeStyles } from '@rneui/themed';
import type { TicketResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/display/Banner';
import { useInputBoxStyle } from '@/components/forms/FieldFrame';
import { useAppForm } from '@/components/forms/useAppForm';
import { useDiscardPrompt } from '@/components/forms/useDiscardPrompt';
import { useField } from '@/components/forms/useField';
import { Row } from '@/components/layout/Flex';
import { spacing, typography, usePalette } from '@/design-system';

import { useTicketActions } from '../hooks/useTicketActions';
import { commentSchema } from '../ticketSchemas';

const MAX_INPUT_HEIGHT = 120;

interface CommentComposerProps {
  ticket: TicketResponse;
  onQueued(): void;
}

export function CommentComposer({ ticket, onQueued }: CommentComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { queueComment } = useTicketActions(ticket);
  const form = useAppForm({
    schema: commentSchema,
    defaultValues: { body: '' },
    saveValues: ({ body }) => queueComment(body),
    onSaved: () => {
      form.reset();
      onQueued();
    },
  });
  useDiscardPrompt(form);
  const { value, error = form.submitError, onChange } = useField(form, 'body');
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: Boolean(error) });
  // Comments are not forwarded to the marketplace.
  const label = t(
    ticket.kind === 'to_marketplace' ? 'tickets.writeTeamNote' : 'tickets.writeComment',
  );

  return (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Row gap="sm">
        <Row fill style={boxStyle}>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={palette.placeholderText}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </Row>
        <IconButton
          icon="send"
          variant="primary"
          label={t('tickets.sendComment')}
          isDisabled={value.trim() === ''}
          onPress={form.submitForm}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: palette.text,
  },
}));
