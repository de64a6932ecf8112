<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Terrabrief preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: flex;
      align-items: center;
      justify-content: center;
      gap: 48px;
      height: 100dvh;
      margin: 0;
      background: #cbd5e1;
      color: #0f172a;
      font:
        15px/1.5 system-ui,
        sans-serif;
    }
    aside {
      width: 300px;
    }
    select {
      padding: 4px;
      font: inherit;
    }
    #controls {
      display: flex;
      flex-wrap: wrap;
      gap: 8px;
    }
    button {
      padding: 6px 12px;
      border: 0;
      border-radius: 12px;
      background: #fff;
      color: inherit;
      font: inherit;
      cursor: pointer;
    }
    #notifications button {
      width: 100%;
      margin-top: 12px;
      padding: 12px;
      box-shadow: 0 4px 12px #0f172a29;
      text-align: left;
      white-space: pre-line;
    }
    #notifications button::first-line {
      font-weight: 600;
    }
    pre {
      max-height: 40vh;
      overflow: auto;
      font-size: 12px;
      white-space: pre-wrap;
      overflow-wrap: anywhere;
    }
    iframe {
      width: 390px;
      height: min(844px, 100dvh - 48px);
      border: 8px solid #020617;
      border-radius: 28px;
      background: #f8fafc;
    }
    @media (max-width: 800px) {
      body {
        flex-direction: column;
        gap: 0;
        font-size: 12px;
      }
      aside {
        display: flex;
        align-items: center;
        gap: 8px;
        width: auto;
      }
      aside p {
        margin: 6px 0;
      }
      select {
        padding: 0;
      }
      h1,
      pre,
      #controls,
      #notifications,
      #description {
        display: none;
      }
      iframe {
        flex: 1;
        width: min(430px, 100%);
        border: 0;
        border-radius: 0;
      }
    }
  </style>
  <aside>
    <h1>Terrabrief</h1>
    <p><strong id="notice">All data is fictional.</strong></p>
    <label
      >Scenario
      <select id="scenario"></select
    ></label>
    <p id="description"></p>
    <div id="controls">
      <button data-command="advanceClock" value="1">Advance 1 h</button>
      <button data-command="advanceClock" value="13">Advance 13 h</button>
      <button data-command="publishSeriousStory">
        Deliver a serious story
      </button>
      <button data-command="runBackgroundRefresh">
        Run a background refresh
      </button>
    </div>
    <div id="notifications" aria-label="Notifications"></div>
    <pre id="output"></pre>
  </aside>
  <iframe title="Terrabrief"></iframe>
  <script type="module">
    const name =
      new URLSearchParams(location.search).get('scenario') ?? 'default';
    document.querySelector('iframe').src = `/dev/app.html${location.search}`;

    const descriptions = await (
      await fetch('/dev/scenarios/descriptions.json')
    ).json();
    const select = document.querySelector('#scenario');
    select.append(...Object.keys(descriptions).map(key => new Option(key)));
    select.value = name;
    select.onchange = () => (location.search = `?scenario=${select.value}`);
    document.querySelector('#description').textContent = descriptions[name];
    if (name === 'recorded') {
      document.querySelector('#notice').textContent =
        'Recorded data, not live.';
    }

    const sendCommand = (command, argument) =>
      frames[0].postMessage({ command, argument }, location.origin);
    for (const button of document.querySelectorAll('#controls button')) {
      button.onclick = () =>
        sendCommand(button.dataset.command, Number(button.value));
    }

    const createNotification = ({ id, title, body, isSilent }) =>
      Object.assign(document.createElement('button'), {
        textContent: `${title}${isSilent ? ' (silent)' : ''}\n${body}`,
        onclick: () => sendCommand('pressNotification', id),
      });

    addEventListener('message', ({ origin, data }) => {
      if (origin !== location.origin) {
        return;
      }
      if (data.text) {
        document.querySelector('#output').textContent =
          `${data.action}:\n${data.text}`;
      }
      if (data.notifications) {
        document
          .querySelector('#notifications')
          .replaceChildren(...data.notifications.map(createNotification));
      }
    });
  </script>
</html>
