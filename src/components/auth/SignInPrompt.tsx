export function SignInPrompt(_props: { icon: string; title: string; message: string }) {
  return null;
}
