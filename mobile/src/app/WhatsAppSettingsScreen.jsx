export default function WhatsAppSettingsScreen() {
  return null;
}
