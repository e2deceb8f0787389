export const SEVERITY_STYLES = {
  error: { icon: 'circle-alert', tone: 'error' },
  warning: { icon: 'triangle-alert', tone: 'warning' },
  notice: { icon: 'info', tone: 'info' },
};
