import { useFormikContext } from 'formik';
import { useTranslation } from '../../hooks/useTranslation';
import { likelierZone } from '../../utils/timeZones';
import Button from '../Button';
import Notice from '../Notice';

/** Only a warning, since a mosque near a border knows its clocks better than the map does. */
export default function ZoneWarning({ settings }) {
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext();
  const zone = settings && likelierZone(settings, Date.now());
  if (!zone) return null;
  return (
    <Notice testID="zone-warning" text={t('schedule.zoneDiffers', { zone: settings.timezone })}>
      <Button
        testID="use-zone"
        kind="outlined"
        label={t('schedule.useZone', { zone })}
        onPress={() => setFieldValue('timezone', zone)}
      />
    </Notice>
  );
}
