import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createApi } from '../../client/api.js';
import { selectServerUrl } from '../redux/selectors';
import { sessionExpired } from '../redux/sessionSlice';
import { addressProblem, ADDRESS_OPTIONS } from '../utils/serverAddress';

/** The server's API as the signed-in user. Null, before sign-in only, while there is no usable server address. */
export function useApi() {
  const dispatch = useDispatch();
  const server = useSelector(selectServerUrl);
  const token = useSelector((state) => state.session.token);
  return useMemo(() => {
    if (addressProblem(server)) return null;
    return createApi({
      ...ADDRESS_OPTIONS,
      server,
      token,
      onSignedOut: () => dispatch(sessionExpired(token)),
    });
  }, [dispatch, server, token]);
}
