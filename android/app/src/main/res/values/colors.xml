<resources>
    <color name="app_accent">#2563EB</color>
    <color name="app_background">#F8FAFC</color>
    <color name="icon_background">#1E3A8A</color>
</resources>
