<resources>
    <color name="accent">#1565c0</color>
    <color name="page">#f5f5f5</color>
    <color name="primary">#1976d2</color>
</resources>
