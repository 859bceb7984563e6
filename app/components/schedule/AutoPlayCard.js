import { Fragment } from 'react';
import { PRAYERS } from '../../../core/records.js';
import { useRecordings } from '../../hooks/useRecordings';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/format';
import { playedSec } from '../../utils/recordings/library';
import Card from '../Card';
import Divider from '../Divider';
import Text from '../Text';
import AutoPlayRow from './AutoPlayRow';

const isAdhan = (recording) => Number(recording.category === 'adhan');

export default function AutoPlayCard() {
  const { t, refusalText } = useTranslation();
  const { data: recordings, error } = useRecordings();
  const options = recordings
    ?.filter(({ isSilent }) => !isSilent)
    .sort((first, second) => isAdhan(second) - isAdhan(first))
    .map((recording) => ({
      value: recording.id,
      label: recording.title,
      hint: formatDuration(playedSec(recording)),
    }));
  const notLoadedText = error ? refusalText(error) : t('common.loading');
  const emptyText = recordings ? t('schedule.noRecordings') : notLoadedText;

  return (
    <Card title={t('schedule.autoPlay')}>
      <Text tone="muted">{t('schedule.autoPlayHelp')}</Text>
      {PRAYERS.map((prayer, index) => (
        <Fragment key={prayer}>
          <Divider />
          <AutoPlayRow name={`schedule.${index}`} options={options} emptyText={emptyText} />
        </Fragment>
      ))}
    </Card>
  );
}
