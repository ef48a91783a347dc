import WelcomePage from "../../components/auth/WelcomePage";

export default function NeedsHttpsScreen() {
  return (
    <WelcomePage
      title="Quittance needs HTTPS"
      intro="This address is not secure, so your browser can neither protect client data nor keep your work offline. Ask whoever runs your firm's server for its https:// address. On the server's own computer, localhost works too."
    />
  );
}
