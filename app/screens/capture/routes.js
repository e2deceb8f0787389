// The crop and black-out tools use drags, which iOS would otherwise take for the back gesture.
const options = { gestureEnabled: false };

export const routes = [
  { name: 'Capture', options, getComponent: () => require('./CaptureScreen.js').CaptureScreen },
  { name: 'ScanMember', options, getComponent: () => require('./ScanMemberScreen.js').ScanMemberScreen },
  { name: 'PhotoRead', getComponent: () => require('./PhotoReadScreen.js').PhotoReadScreen },
];
