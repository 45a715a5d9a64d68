<resources>
    <color name="brand">#4F46E5</color>
    <color name="launch_background">#4F46E5</color>
    <color name="window_background">#F8FAFC</color>
    <color name="icon_background">#1E1B4B</color>
    <color name="icon_foreground">#D4AF37</color>
</resources>
