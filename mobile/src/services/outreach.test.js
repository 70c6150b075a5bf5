import * as Clipboard from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';
import { sendToCustomer } from './outreach';
import { toast } from './toast';

const phone = '+12025550143';
const message = 'Tom & Sons: on my way https://tracker.example/t/abc';
const encoded = encodeURIComponent(message);

test('addresses a text or a WhatsApp message to the customer', async () => {
  await sendToCustomer({ phone, message, channel: 'sms' });
  await sendToCustomer({ phone, message, channel: 'whatsapp' });
  expect(Linking.openURL.mock.calls).toEqual([
    [`sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encoded}`],
    [`https://wa.me/12025550143?text=${encoded}`],
  ]);
});

test('copies the message when nothing can open it', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app handles this'));
  expect(await sendToCustomer({ phone, message, channel: 'sms' })).toBe('copied');
  expect(await Clipboard.getStringAsync()).toBe(message);
});

test.each(['share', 'sms', 'whatsapp'])('a loopback link is never sent by %s', async (channel) => {
  const info = jest.spyOn(toast, 'info');
  const link = 'http://127.0.0.1:3000/t/abc';
  expect(await sendToCustomer({ phone, message: `到着予定：${link}`, channel })).toBe('copied');

  expect(await Clipboard.getStringAsync()).toBe(link);
  expect(info).toHaveBeenCalledWith('Link copied', expect.stringContaining('PUBLIC_URL'));
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(Share.share).not.toHaveBeenCalled();
});
