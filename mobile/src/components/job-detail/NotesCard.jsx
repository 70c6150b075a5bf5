import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Field from '@/components/ui/Field';
import { useJobNotes } from '@/hooks/useJobNotes';

export default function NotesCard({ job }) {
  const { t } = useTranslation();
  const { text, error, isUnsaved, type, save } = useJobNotes(job);
  return (
    <Card
      title={t('jobs:detail.notes')}
      action={
        <Button
          size="small"
          variant="ghost"
          label={isUnsaved || !text ? t('common:save') : t('common:saved')}
          disabled={!isUnsaved}
          onPress={save}
        />
      }
    >
      <Field
        multiline
        aria-label={t('jobs:detail.notes')}
        hint={t('jobs:detail.notesHint')}
        value={text}
        error={error}
        onChangeText={type}
        onBlur={save}
      />
    </Card>
  );
}
