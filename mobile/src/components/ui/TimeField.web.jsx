import BrowserInputField from './BrowserInputField';

export default function TimeField(props) {
  return <BrowserInputField type="time" {...props} />;
}
