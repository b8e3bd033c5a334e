import {
  emailFormSchema,
  profileFormSchema,
  signUpFormSchema,
} from '../../src/domain/accountForms';

test.each([
  [' ana@example.com ', true],
  ["o'neil+maps@mail.example.co.uk", true],
  ['ana@bücher.example', true],
  ['ana@example', false],
  ['ana smith@example.com', false],
  ['', false],
])('the address "%s" is valid: %s', (email, isValid) => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(isValid);
});

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a new password of %i code points is valid: %s', (length, isValid) => {
  const credentials = { email: 'ana@example.com', password: '🍕'.repeat(length) };

  expect(signUpFormSchema.safeParse(credentials).success).toBe(isValid);
});

test('a handle loses its @, surrounding spaces and letter case', () => {
  const profile = profileFormSchema.parse({ displayName: 'Ana', handle: ' @Ana_B ' });

  expect(profile.handle).toBe('ana_b');
});

test.each(['ab', 'a'.repeat(25), 'ana b', 'ana-b', 'anä'])('the handle "%s" is invalid', handle => {
  expect(profileFormSchema.safeParse({ displayName: 'Ana', handle }).success).toBe(false);
});

test.each([
  [0, false],
  [50, true],
  [51, false],
])('a display name of %i code points is valid: %s', (length, isValid) => {
  const profile = { displayName: ` ${'🍕'.repeat(length)} `, handle: 'ana' };

  expect(profileFormSchema.safeParse(profile).success).toBe(isValid);
});
