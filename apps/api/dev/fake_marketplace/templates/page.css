* { box-sizing: border-box; }
body { display: grid; gap: 16px; max-width: 1200px; margin: 0 auto; padding: 24px; background: #f8fafc; color: #0f172a; font: 14px/1.5 system-ui, sans-serif; }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; }
h1 { flex: 1; margin: 0; font-size: 22px; }
h2 { margin: 0 0 8px; font-size: 16px; }
a { color: #2563eb; }
pre { margin: 8px 0; white-space: pre-wrap; overflow-wrap: anywhere; }
summary { padding: 4px 0; cursor: pointer; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 6px 8px 6px 0; border-bottom: 1px solid #e2e8f0; text-align: left; }
label { display: block; margin-bottom: 10px; font-weight: 600; }
input, select, button { padding: 8px 12px; border: 1px solid #cbd5e1; border-radius: 8px; background: #fff; font: inherit; }
input, select { width: 100%; font-weight: 400; }
button { font-weight: 600; cursor: pointer; }
button:not([aria-pressed='false']) { border-color: #2563eb; background: #2563eb; color: #fff; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(320px, 1fr)); gap: 16px; }
.card { padding: 16px; border: 1px solid #e2e8f0; border-radius: 12px; background: #fff; }
.scroll { max-height: 300px; overflow: auto; }
.muted { color: #64748b; }
.badge { padding: 2px 8px; border-radius: 999px; background: #e2e8f0; font-weight: 600; }
.vacant { background: #dcfce7; color: #166534; }
.reserved { background: #fef3c7; color: #92400e; }
.occupied { background: #dbeafe; color: #1d4ed8; }
