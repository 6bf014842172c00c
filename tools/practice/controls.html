<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Practice chain</title>
  <style>
    :root {
      color-scheme: light dark;
      font:
        16px/1.5 system-ui,
        sans-serif;
    }
    body {
      max-width: 480px;
      margin: 0 auto;
      padding: 0 16px 32px;
    }
    h2 {
      font-size: 18px;
      margin: 28px 0 8px;
    }
    form,
    li {
      display: flex;
      flex-wrap: wrap;
      gap: 8px;
      align-items: end;
      margin: 8px 0;
    }
    ul {
      padding: 0;
    }
    label {
      flex: 1;
      display: grid;
      font-size: 14px;
      min-width: 120px;
    }
    input,
    select,
    button {
      box-sizing: border-box;
      min-width: 0;
      height: 44px;
      padding: 0 12px;
      border: 1px solid #888;
      border-radius: 8px;
      font: inherit;
    }
    button {
      border: 0;
      background: #634cff;
      color: #fff;
      font-weight: 600;
      cursor: pointer;
    }
    code {
      flex: 1;
      align-self: center;
    }
    #status {
      position: sticky;
      top: 0;
      min-height: 24px;
      margin: 0;
      padding: 8px 0;
      background: Canvas;
      font-weight: 600;
    }
  </style>
  <main>
    <h1>Practice chain</h1>
    <p>
      A make-believe Bitcoin network on this computer, at block
      <b id="height"></b>. Its coins are worth nothing.
    </p>
    <p id="status" role="status"></p>

    <h2>Pay an address</h2>
    <form data-action="pay">
      <label
        >Address <input name="address" required placeholder="bcrt1…"
      /></label>
      <label
        >Sats <input name="sats" type="number" min="1" value="250000"
      /></label>
      <button>Pay</button>
    </form>

    <h2>Waiting for a block</h2>
    <ul id="mempool"></ul>

    <h2>Blocks</h2>
    <form data-action="mine">
      <label
        >How many <input name="count" type="number" min="1" value="1"
      /></label>
      <label
        >Time, if not now <input name="time" type="datetime-local"
      /></label>
      <button>Mine</button>
    </form>
    <form data-action="reorganise">
      <label
        >Blocks to undo <input name="depth" type="number" min="1" value="1"
      /></label>
      <button>Reorganise</button>
    </form>

    <h2>Misbehave</h2>
    <form data-action="habits">
      <label
        >Delay in ms <input name="delayMs" type="number" min="0" value="0"
      /></label>
      <label>
        Server
        <select name="mood">
          <option value="{}">Behaves</option>
          <option value='{"down":true}'>Is down</option>
          <option value='{"silent":true}'>Never answers</option>
          <option value='{"rateLimitEvery":5}'>Limits requests</option>
          <option value='{"noFeeEstimates":true}'>Has no fee estimates</option>
          <option value='{"poseAs":"signet"}'>Poses as Signet</option>
        </select>
      </label>
      <button>Apply</button>
    </form>
  </main>
  <script type="module">
    const BEHAVES = {
      down: false,
      silent: false,
      rateLimitEvery: null,
      noFeeEstimates: false,
      poseAs: null,
    }
    const byId = id => document.getElementById(id)
    const element = (tag, props) =>
      Object.assign(document.createElement(tag), props)

    async function act(action, input) {
      const reply = await fetch(`/practice/${action}`, {
        method: 'POST',
        body: JSON.stringify(input),
      })
      byId('status').textContent = reply.ok ? 'Done.' : await reply.text()
      await refresh()
    }

    function rowOf(txid) {
      const row = element('li')
      row.append(
        element('code', { textContent: `${txid.slice(0, 12)}…` }),
        element('button', {
          textContent: 'Evict',
          onclick: () => act('evict', { txid }),
        }),
        element('button', {
          textContent: 'Double-spend',
          onclick: () => act('double-spend', { txid }),
        }),
      )
      return row
    }

    let shown
    async function refresh() {
      const { height, mempool } = await (await fetch('/practice/state')).json()
      byId('height').textContent = height
      if (shown === String(mempool)) return
      shown = String(mempool)
      const nothing = element('li', { textContent: 'Nothing.' })
      byId('mempool').replaceChildren(
        ...(shown ? mempool.map(rowOf) : [nothing]),
      )
    }

    function fieldOf({ name, type, value }) {
      if (name === 'mood') return { ...BEHAVES, ...JSON.parse(value) }
      if (name === 'time') return { time: new Date(value) / 1000 }
      return { [name]: type === 'number' ? Number(value) : value }
    }

    document.addEventListener('submit', event => {
      event.preventDefault()
      const filled = [...event.target.elements].filter(field => field.value)
      act(
        event.target.dataset.action,
        Object.assign({}, ...filled.map(fieldOf)),
      )
    })
    refresh()
    setInterval(refresh, 2000)
  </script>
</html>
