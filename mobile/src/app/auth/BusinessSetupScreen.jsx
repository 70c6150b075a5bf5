export default function BusinessSetupScreen() {
  return null;
}
