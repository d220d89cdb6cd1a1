<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch_background">#121212</color>
    <color name="leaf">#22C55E</color>
    <color name="primary">#136B35</color>
</resources>
