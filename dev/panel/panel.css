#dev-panel {
	position: fixed;
	z-index: 10;
	font:
		13px/1.4 system-ui,
		sans-serif;
	color: #eee;
	color-scheme: dark;
}
#dev-panel .toggle {
	position: fixed;
	top: 45%;
	left: 0;
	padding: 6px 0;
	border: 0;
	border-radius: 0 4px 4px 0;
	background: #555;
	color: #fff;
	font-size: 9px;
	opacity: 0.6;
	writing-mode: vertical-rl;
	cursor: pointer;
}
#dev-panel aside {
	position: fixed;
	inset: 0 0 0 auto;
	box-sizing: border-box;
	width: min(420px, 100vw - 20px);
	padding: 12px;
	overflow-y: auto;
	background: #20242b;
}
#dev-panel fieldset {
	display: flex;
	flex-wrap: wrap;
	gap: 8px 14px;
	min-width: 0;
	margin: 0 0 12px;
	border: 1px solid #4a5160;
	border-radius: 6px;
}
#dev-panel label {
	display: flex;
	align-items: center;
	gap: 4px;
}
#dev-panel .dashboard {
	width: 100%;
	padding: 10px;
	border-radius: 10px;
	background: #000;
}
#dev-panel .dashboard nav {
	display: flex;
	flex-wrap: wrap;
	gap: 6px;
	margin-bottom: 8px;
}
#dev-panel .dashboard button {
	padding: 8px 10px;
	border: 0;
	border-radius: 8px;
	background: #2c2c2e;
	color: inherit;
	font: inherit;
	cursor: pointer;
}
#dev-panel .dashboard [aria-pressed='true'],
#dev-panel .dashboard [aria-current='true'] {
	color: #e76f51;
}
#dev-panel .dashboard ul {
	margin: 0;
	padding: 0;
	list-style: none;
}
#dev-panel .dashboard li button {
	display: flex;
	align-items: center;
	gap: 10px;
	width: 100%;
	margin-top: 4px;
	text-align: left;
}
#dev-panel .dashboard li span {
	display: grid;
	flex: 1;
}
#dev-panel .dashboard img {
	width: 40px;
	height: 40px;
	border-radius: 6px;
}
#dev-panel .dashboard progress {
	width: 50px;
	accent-color: #e76f51;
}
