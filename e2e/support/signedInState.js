/** A browser's storage as it is after signing in, so that a test about something else can skip the form. */
export const signedInState = ({ origin, token, user }) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: "quittance/account", value: JSON.stringify({ server: origin, user }) },
        { name: "quittance.token", value: `${user.id} ${token}` },
      ],
    },
  ],
});
