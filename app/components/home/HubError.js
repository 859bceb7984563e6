import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import { formatWhen } from '../../utils/format';
import Notice from '../Notice';

/** The hub's standing error. It is on the screen wherever a tap would acknowledge it. */
export default function HubError({ error, children }) {
  const { t, refusalText } = useTranslation();
  const { mosque } = useMosque();
  const when = formatWhen(t, error.at, mosque.timezone);
  return (
    <Notice
      testID="hub-error"
      title={refusalText(error)}
      text={error.continuable ? t('home.mayContinue') : t('home.failedAt', { when })}
    >
      {children}
    </Notice>
  );
}
