import { createInMemoryPool } from '../../../core/test/inMemoryPool';
import { whenPhoneIsWiped } from '../phone';

/** The pool that the app reaches. The backend's contract suite holds it to the real server. */
export const network = { pool: createInMemoryPool() };
whenPhoneIsWiped(() => (network.pool = createInMemoryPool()));

export const createHttpPool = () => network.pool;
