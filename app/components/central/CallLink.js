import { useNavigation } from '@react-navigation/native';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';

/** Leads to each mosque's outcome of a central call, for those who may see it. */
export default function CallLink({ broadcastId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMosque().can('central')) return null;
  return (
    <Button
      testID="open-call"
      kind="outlined"
      icon="share-2"
      label={t('central.eachMosque')}
      onPress={() => navigation.navigate('Call', { broadcastId })}
      style={style}
    />
  );
}
