import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import JobList from '@/components/job-list/JobList';
import JobListRow from '@/components/job-list/JobListRow';
import EmptyState from '@/components/ui/EmptyState';
import Field from '@/components/ui/Field';
import Screen from '@/components/ui/Screen';
import { useDebounced } from '@/hooks/useDebounced';
import { useJobSearch } from '@/hooks/useJobs';

const TYPING_PAUSE_MS = 200;
const LONGEST_SEARCH = 200;

/** Every job, declined and cancelled ones too. Before any typing it lists the latest. */
export default function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useJobSearch(useDebounced(text.trim(), TYPING_PAUSE_MS));

  return (
    <Screen scroll={false} title={t('common:search')}>
      <View className="border-b border-line bg-white p-4">
        <Field
          autoFocus
          label={t('jobs:search.label')}
          value={text}
          onChangeText={setText}
          maxLength={LONGEST_SEARCH}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      </View>
      <JobList
        query={query}
        renderJob={(job) => <JobListRow dated job={job} />}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('common:noMatches')}
            body={t('jobs:search.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
