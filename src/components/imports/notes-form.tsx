import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

interface NotesFormProps {
  notes: string;
  onChange: (notes: string) => void;
  onSubmit: () => void;
  onPickFile: () => void;
}

export function NotesForm({ notes, onChange, onSubmit, onPickFile }: NotesFormProps) {
  const { t } = useTranslation('imports');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmpty = notes.trim() === '';

  function submitNotes(): void {
    setWasSubmitted(true);
    if (!isEmpty) onSubmit();
  }

  return (
    <>
      <Text variant="small" className="px-1 text-muted-foreground">
        {t('paste.help')}
      </Text>
      <TextField
        autoFocus
        multiline
        isLabelHidden
        autoCorrect={false}
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        error={wasSubmitted && isEmpty ? t('paste.empty') : undefined}
        style={styles.input}
        value={notes}
        onChangeText={onChange}
      />
      <View className="gap-1">
        <Button size="large" label={t('paste.submit')} onPress={submitNotes} />
        <Button variant="quiet" label={t('paste.pickFile')} onPress={onPickFile} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200, maxHeight: 200 } });
