export default function BusinessDetailsScreen() {
  return null;
}
