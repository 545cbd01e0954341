import useSession from '../../hooks/session/useSession.js';

/** Renders `children` for users with `permission`, or without one for everyone. */
export default function Permitted({permission = 'lookup', children}) {
  return useSession().isPermitted(permission) ? children : null;
}
