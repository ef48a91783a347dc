const call = (method, path) => async (api, body) => (await api.send({ method, path, body })).body;

export const accountCalls = {
  signIn: call("POST", "/auth/sign-in"),
  signUp: call("POST", "/auth/sign-up"),
  requestSignInCode: call("POST", "/auth/code"),
  requestResetCode: call("POST", "/auth/reset-code"),
  verifyCode: call("POST", "/auth/verify"),
  resetPassword: call("POST", "/auth/reset"),
  signOut: call("POST", "/auth/sign-out"),
  readProfile: call("GET", "/me"),
  saveProfile: call("PUT", "/me"),
  changePassword: call("PUT", "/me/password"),
  createFirm: call("POST", "/firms"),
  joinFirm: call("POST", "/firms/join"),
};
