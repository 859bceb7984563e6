import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../hooks/useApi';
import { useMosque } from '../../hooks/useMosque';
import { useOnline } from '../../hooks/useOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { QUERY_KEYS, storeRecord } from '../../utils/queryClient';
import Card from '../Card';
import CheckRow from '../CheckRow';
import HubCopy from '../HubCopy';
import Notice from '../Notice';

const SETTINGS = ['levelling', 'speakersInRadioMode'];

export default function SoundSettings() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const { mosque, can } = useMosque();
  const save = useMutation({
    mutationFn: (change) => api.saveSound(mosque.id, change),
    async onSuccess(saved) {
      await storeRecord(queryClient, QUERY_KEYS.mosques, saved);
      // The last status spoke of the settings before these.
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.hub(mosque.id) });
    },
  });
  if (!can('switchMode') || !mosque.sound) return null;
  return (
    <Card title={t('sound.title')}>
      {SETTINGS.map((name) => (
        <CheckRow
          key={name}
          role="switch"
          testID={`sound-${name}`}
          label={t(`sound.${name}`)}
          hint={t(`sound.${name}Help`)}
          value={mosque.sound[name]}
          disabled={!isOnline}
          loading={save.isPending && name in save.variables}
          onChange={(isOn) => save.mutate({ [name]: isOn })}
        />
      ))}
      {save.isSuccess && <HubCopy />}
      <Notice error={save.error} />
    </Card>
  );
}
