import {
  nameSchema,
  signInSchema,
  signUpSchema,
} from '../../../logic/account/schemas';

const SIGN_UP_VALUES = {
  email: 'ana@example.com',
  password: 'a'.repeat(8),
  isAge13OrOver: true,
  allowsFaithData: true,
  acceptsTerms: true,
};

function listErrorKeys(schema, values) {
  return (
    schema.safeParse(values).error?.issues.map(({message}) => message) ?? []
  );
}

test('signInSchema normalizes the email and leaves the password as typed', () => {
  expect(
    signInSchema.parse({email: ' Ana@Example.com ', password: ' Secret '}),
  ).toEqual({email: 'ana@example.com', password: ' Secret '});
});

test.each(["o'brien@example.ie", 'ana+church@mail.example.co.uk'])(
  'signUpSchema accepts %s',
  (email) => {
    expect(listErrorKeys(signUpSchema, {...SIGN_UP_VALUES, email})).toEqual([]);
  },
);

test.each([
  [{email: ' '}, 'emailRequired'],
  [{email: 'ana@example'}, 'emailInvalid'],
  [{password: 'a'.repeat(7)}, 'passwordTooShort'],
  [{isAge13OrOver: false}, 'ageRequired'],
  [{allowsFaithData: false}, 'faithDataRequired'],
  [{acceptsTerms: false}, 'termsRequired'],
])('signUpSchema rejects %j with %s', (overrides, reason) => {
  expect(
    listErrorKeys(signUpSchema, {...SIGN_UP_VALUES, ...overrides}),
  ).toEqual([`account.errors.${reason}`]);
});

test.each([
  ['nameRequired', '  '],
  ['nameTooLong', 'a'.repeat(61)],
])('nameSchema reports %s', (reason, displayName) => {
  expect(listErrorKeys(nameSchema, {displayName})).toEqual([
    `account.errors.${reason}`,
  ]);
});
