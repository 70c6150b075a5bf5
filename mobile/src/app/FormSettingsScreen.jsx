export default function FormSettingsScreen() {
  return null;
}
