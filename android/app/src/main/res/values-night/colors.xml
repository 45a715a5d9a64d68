<resources>
    <color name="brand">#A5B4FC</color>
    <color name="launch_background">#312E81</color>
    <color name="window_background">#0F172A</color>
</resources>
