import { useDispatch, useSelector } from 'react-redux';
import { object, string } from 'yup';
import { createApi } from '../../../client/api.js';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { selectServerUrl } from '../../redux/selectors';
import { ADDRESS_OPTIONS, addressProblem, cleanAddress } from '../../utils/serverAddress';
import FormDialog from '../FormDialog';
import TextField from '../TextField';

const schema = object({
  server: string().test('address', (address, { createError }) => {
    const problem = addressProblem(address);
    return !problem || createError({ message: problem });
  }),
});

export default function ServerDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const current = useSelector(selectServerUrl);
  const isSignedIn = useSelector((state) => Boolean(state.session.token));

  async function changeServer({ server }) {
    const serverUrl = cleanAddress(server);
    if (serverUrl === current) return;
    await createApi({ ...ADDRESS_OPTIONS, server: serverUrl }).checkServer();
    // First, so that one server's token and drafts never reach another.
    signOut();
    dispatch(preferencesChanged({ serverUrl }));
  }

  return (
    <FormDialog
      title={t('settings.server')}
      text={t(isSignedIn ? 'settings.serverSignsOut' : 'settings.serverHelp')}
      schema={schema}
      initialValues={{ server: current }}
      submitLabel={t('common.save')}
      onSubmit={changeServer}
      onClose={onClose}
    >
      <TextField
        ltr
        name="server"
        label={t('settings.serverAddress')}
        inputMode="url"
        placeholder="https://mosque.example.org"
      />
    </FormDialog>
  );
}
