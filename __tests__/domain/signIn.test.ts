import { passwordSignInFormSchema, signInCodeFormSchema } from '@sorrel/domain';

test.each(['012345', '012 345', ' 012-345\n', '012\u00a0345'])('reads the code %j as 012345', (code) => {
  expect(signInCodeFormSchema.validateSync({ code })).toEqual({ code: '012345' });
});

test.each(['', '12345', '1234567', 'O12345'])('rejects the code %j', (code) => {
  expect(() => signInCodeFormSchema.validateSync({ code })).toThrow('code_format_invalid');
});

test('normalizes the email and leaves the password as typed', () => {
  const values = passwordSignInFormSchema.validateSync({ email: ' Owner@Example.com ', password: ' Secret ' });

  expect(values).toEqual({ email: 'owner@example.com', password: ' Secret ' });
});
