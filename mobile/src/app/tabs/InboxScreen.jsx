import Inbox from 'lucide-react-native/icons/inbox';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import ErasureRequests from '@/components/inbox/ErasureRequests';
import RequestRow from '@/components/inbox/RequestRow';
import JobList from '@/components/job-list/JobList';
import SearchButton from '@/components/navigation/SearchButton';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { useBusiness } from '@/hooks/useBusiness';
import { useInbox } from '@/hooks/useJobs';
import { shareFormLink } from '@/services/outreach';

export default function InboxScreen() {
  const { t } = useTranslation();
  const business = useBusiness();

  return (
    <Screen scroll={false} title={t('common:tabs.inbox')} actions={<SearchButton />}>
      <JobList
        query={useInbox()}
        header={<ErasureRequests />}
        renderJob={(job) => <RequestRow job={job} />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('jobs:inbox.emptyTitle')}
            body={t('jobs:inbox.emptyBody')}
          >
            <Button
              icon={Share2}
              label={t('common:shareForm')}
              onPress={() => shareFormLink(business)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
