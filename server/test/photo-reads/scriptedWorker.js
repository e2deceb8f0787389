// A worker process whose behaviour a test selects through the `today` argument.

process.on('message', ({ today: command }) => {
  if (command === 'crash') process.exit(1);
  if (command !== 'hang') process.send({ result: { command, processId: process.pid } });
});
