import BrowserInputField from './BrowserInputField';

export default function DateField(props) {
  return <BrowserInputField type="date" {...props} />;
}
