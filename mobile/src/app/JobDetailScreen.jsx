import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddressGroup from '@/components/job-detail/AddressGroup';
import HistoryGroup from '@/components/job-detail/HistoryGroup';
import MoreActions from '@/components/job-detail/MoreActions';
import NextSteps from '@/components/job-detail/NextSteps';
import NotesCard from '@/components/job-detail/NotesCard';
import OtherJobs from '@/components/job-detail/OtherJobs';
import PreferredDays from '@/components/job-detail/PreferredDays';
import SummaryCard from '@/components/job-detail/SummaryCard';
import VisitGroup from '@/components/job-detail/VisitGroup';
import WithJob from '@/components/job-detail/WithJob';
import UndoBar from '@/components/job/UndoBar';
import ScheduleSheet from '@/components/schedule/ScheduleSheet';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';

const SOURCES = {
  form: 'jobs:detail.source.form',
  whatsapp: 'jobs:detail.source.whatsapp',
  manual: 'jobs:detail.source.manual',
};

export default function JobDetailScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const openSheet = () => setSheet({});

  return (
    <WithJob jobId={params.jobId}>
      {(job, refetch) => (
        <Screen
          key={job.id}
          title={job.customer.name}
          subtitle={t(SOURCES[job.source])}
          onRefresh={refetch}
          actions={
            <IconButton
              icon={Pencil}
              variant="onDark"
              label={t('common:edit')}
              onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
            />
          }
          footer={
            <>
              <UndoBar />
              <NextSteps job={job} onSchedule={openSheet} />
            </>
          }
        >
          <SummaryCard job={job} />
          {job.scheduledDate ? (
            <VisitGroup job={job} onReschedule={openSheet} />
          ) : (
            <PreferredDays job={job} onSchedule={(day) => setSheet({ day })} />
          )}
          <AddressGroup job={job} />
          <NotesCard job={job} />
          {job.scheduledDate ? <PreferredDays job={job} /> : null}
          <OtherJobs job={job} />
          <HistoryGroup job={job} />
          <MoreActions job={job} />
          {sheet && <ScheduleSheet job={job} day={sheet.day} onClose={() => setSheet(null)} />}
        </Screen>
      )}
    </WithJob>
  );
}
