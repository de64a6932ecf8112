<resources>
    <string name="app_name">Terrabrief</string>
</resources>
