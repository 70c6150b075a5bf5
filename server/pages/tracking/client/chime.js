import { VIBRATION } from './show-reminder.js';

const NOTES_HZ = [784, 988, 1319, 784, 988, 1319];
const NOTE_GAP_S = 0.18;
const NOTE_LENGTH_S = 0.6;

/** Returns a function that rings and vibrates. Browsers allow both only after a tap on the page. */
export function createChime() {
  let audio = null;
  const wakeAudio = () => (audio ??= new AudioContext()).resume();
  document.addEventListener('click', wakeAudio);

  return function ring() {
    navigator.vibrate?.(VIBRATION);
    if (!audio) return;
    wakeAudio();
    NOTES_HZ.forEach((frequency, index) => {
      const start = audio.currentTime + (index + Math.floor(index / 3)) * NOTE_GAP_S;
      const volume = new GainNode(audio);
      volume.gain.setValueAtTime(0.35, start);
      volume.gain.exponentialRampToValueAtTime(0.001, start + NOTE_LENGTH_S);
      const tone = new OscillatorNode(audio, { frequency, type: 'triangle' });
      tone.connect(volume).connect(audio.destination);
      tone.start(start);
      tone.stop(start + NOTE_LENGTH_S);
    });
  };
}
