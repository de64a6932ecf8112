<resources>
    <color name="app_accent">#60A5FA</color>
    <color name="app_background">#0F172A</color>
</resources>
