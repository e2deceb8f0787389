// Each case gets its own screen, since a screen keeps its case while it is not focused.
const getId = ({ params }) => params.caseId;

export const routes = [
  { name: 'Review', getId, getComponent: () => require('./ReviewScreen.js').ReviewScreen },
  // Dragging a page would otherwise start the back gesture on iOS.
  {
    name: 'Preview',
    getId,
    options: { gestureEnabled: false },
    getComponent: () => require('./PreviewScreen.js').PreviewScreen,
  },
];
