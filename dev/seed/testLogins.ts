import { ROLES, type Role } from '@sorrel/domain';

interface TestLogin {
  role: Role;
  email: string;
  password: string;
}

export const TEST_LOGINS: TestLogin[] = ROLES.map((role) => ({
  role,
  email: `${role}@sorrel.test`,
  password: 'sorrel-demo',
}));
