// SKELETON
export function PracticePickerScreen(_props: {
  memberships: import('@sorrel/domain').Membership[];
  onSelect(practiceId: string): void;
}) {
  return null;
}
