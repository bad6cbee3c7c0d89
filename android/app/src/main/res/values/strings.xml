<resources>
    <string name="app_name">Bonparat</string>
</resources>
