import {
  createInviteLink,
  INVITE_CODE_ALPHABET,
  inviteSchema,
} from '../../../functions/domain/inviteCodes';

test.each([
  'ABCD2345',
  ' abcd-2345 ',
  'abcd 2345',
  'ABCD–2345.',
  `Join us: ${createInviteLink('ABCD2345')}\nSee you on Tuesday`,
])('%j is the code ABCD2345', (inviteCode) => {
  expect(inviteSchema.parse({inviteCode})).toEqual({inviteCode: 'ABCD2345'});
});

test.each(['', 'ABCD-234', 'ABCD-23456'])('%j is invalid', (inviteCode) => {
  expect(inviteSchema.safeParse({inviteCode}).success).toBe(false);
});

test.each(['0O', '1IL', '8B', '5S', '2Z', '6G', 'UV'])(
  'the alphabet has at most one of %s',
  (characters) => {
    const includedCharacters = [...characters].filter((character) =>
      INVITE_CODE_ALPHABET.includes(character),
    );

    expect(includedCharacters.length).toBeLessThanOrEqual(1);
  },
);
