import {useSelector} from 'react-redux';
import type {SessionUser} from '../services/authGateway';
import {selectSessionUser} from './sessionSlice';

interface Session {
  user: SessionUser | null;
  userId: string | null;
  isSignedIn: boolean;
}

export function useSession(): Session {
  const user = useSelector(selectSessionUser);
  return {user, userId: user?.userId ?? null, isSignedIn: user !== null};
}
