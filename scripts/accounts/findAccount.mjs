/** Resolves the Auth record of `email`, or rejects with an error that names it. */
export async function findAccount(auth, email) {
  try {
    return await auth.getUserByEmail(email.trim());
  } catch (error) {
    if (error.code === 'auth/user-not-found') {
      throw new Error(`No account has the email address ${email}`);
    }
    throw error;
  }
}
