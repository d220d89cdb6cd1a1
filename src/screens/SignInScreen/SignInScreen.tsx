// SKELETON
export function SignInScreen() {
  return null;
}
