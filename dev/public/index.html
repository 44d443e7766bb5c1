<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="referrer" content="same-origin" />
		<meta name="color-scheme" content="dark light" />
		<title>Inglenook</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			#root * {
				scrollbar-width: none;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
