import { useDispatch } from 'react-redux';
import { signedOut } from '../redux/sessionSlice';
import { useApi } from './useApi';

/** Clears the phone at once. Offline, the server cannot be told, but the token is gone from the phone. */
export function useSignOut() {
  const api = useApi();
  const dispatch = useDispatch();
  return () => {
    if (api?.token) api.logout().catch(() => {});
    dispatch(signedOut());
  };
}
